import type { Rating } from '@/domain/forecast/types';

export const RATING_LABELS: Record<Rating, string> = {
  0: 'Slow',
  1: 'Fair',
  2: 'Good',
  3: 'Great',
  4: 'Best',
};

export const DISCLAIMER =
  'A planning aid based on traditional theory. Follow local laws, seasons, safety guidance and field conditions.';

export function formatStarCount(rating: Rating): string {
  return `${rating} of 4 stars`;
}

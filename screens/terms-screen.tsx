import type { ReactElement } from 'react';

import { ArticleScreen, type ArticleSection } from '@/components/ui/article-screen';
import { FREE_SPOT_LIMIT } from '@/domain/entitlement/gates';

const SECTIONS: ArticleSection[] = [
  {
    icon: 'shield-checkmark',
    title: 'Using Moonwake',
    paragraphs: [
      'Moonwake is a planning aid based on traditional theory, provided as it is. It does not promise results, and it is not for navigation.',
      'Its times are not legal hunting or fishing hours. You are responsible for following local laws, seasons and safety guidance, and for judging field conditions.',
    ],
  },
  {
    icon: 'card',
    title: 'Subscriptions',
    paragraphs: [
      'Pro is billed monthly or yearly to your App Store or Google Play account, at the price shown before you buy.',
      'It renews automatically unless you cancel at least 24 hours before the period ends. Cancel with Manage subscription in Settings; deleting the app does not cancel. The store handles refunds.',
      'With no signal, Pro keeps working for 3 days past the end date that the store last confirmed.',
    ],
  },
  {
    icon: 'infinite',
    title: 'Lifetime Pro',
    paragraphs: [
      'An earlier lifetime purchase never expires and needs no subscription. Restore it with the store account that bought it.',
    ],
  },
  {
    icon: 'location',
    title: 'If Pro ends',
    paragraphs: [
      `Today and tomorrow stay free. You keep every spot, and can edit or delete it. You can add a new one while you have fewer than ${FREE_SPOT_LIMIT}.`,
    ],
  },
];

export function TermsScreen(): ReactElement {
  return <ArticleScreen title="Terms of use" sections={SECTIONS} />;
}

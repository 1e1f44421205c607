import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/settings/settings-row';
import { ArticleScreen, type ArticleSection } from '@/components/ui/article-screen';
import { RowGroup } from '@/components/ui/row-group';
import type { RootScreenProps } from '@/types/navigation';

const SECTIONS: ArticleSection[] = [
  {
    icon: 'shield-checkmark',
    title: 'A planning aid',
    paragraphs: [
      'Moonwake is a planning aid based on traditional solunar theory. It gives timing only: no weather, and no promise that game will move or fish will bite.',
      'Always follow local laws, seasons, safety guidance and field conditions.',
    ],
  },
  {
    icon: 'moon',
    title: 'Major and minor periods',
    paragraphs: [
      'A major lasts 2 hours. It is centered on the moment the moon is highest (overhead) or lowest (underfoot).',
      'A minor lasts 1 hour and is centered on moonrise or moonset. The moon runs about 50 minutes later each day, so some days have no moonrise or no moonset.',
    ],
  },
  {
    icon: 'star',
    title: 'The rating',
    paragraphs: [
      'The moon phase earns 2 points within 1.5 days of new or full moon, and 1 point within 3.5 days.',
      'Each period that comes within an hour of sunrise or sunset earns 1 more, up to 2. Those periods carry a star.',
      'The total is the rating: 0 Slow, 1 Fair, 2 Good, 3 Great, 4 Best.',
    ],
  },
  {
    icon: 'sunrise',
    title: 'Sun and moon times',
    paragraphs: [
      'Everything is worked out on this phone, to the minute, with no signal needed.',
      'Rise and set are for a flat horizon at sea level, as in the US Naval Observatory tables. Hills and trees will shift what you see. First and last light are civil twilight.',
    ],
  },
  {
    icon: 'map',
    title: 'The map',
    paragraphs: [
      'The map is built in, so it works with no signal. It is for finding a spot, not for navigation or property lines.',
      'Coasts, lakes and rivers © OpenStreetMap contributors, under the Open Database License (opendatacommons.org/licenses/odbl). Place names from GeoNames (geonames.org), under CC BY 4.0. Made with Natural Earth. Counties from the US Census Bureau.',
    ],
  },
];

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  return (
    <ArticleScreen title="About Moonwake" sections={SECTIONS}>
      <RowGroup>
        <SettingsRow
          icon="document-text-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </ArticleScreen>
  );
}

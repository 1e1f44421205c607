import type { ReactElement } from 'react';

import { ArticleScreen, type ArticleSection } from '@/components/ui/article-screen';

const SECTIONS: ArticleSection[] = [
  {
    icon: 'phone-portrait',
    title: 'Your data stays on this phone',
    paragraphs: [
      'Moonwake has no account, server or analytics. Your spots, settings and Pro status are stored on this phone, and deleting the app removes them.',
      'Reminders are scheduled on the phone too. A shared day or period never includes coordinates. A GPX export does, and goes only where you send it.',
    ],
  },
  {
    icon: 'navigate',
    title: 'Location',
    paragraphs: [
      'Moonwake takes one fix when you tap Use current location, and keeps the last one. It never tracks you in the background and never sends your coordinates anywhere.',
    ],
  },
  {
    icon: 'card',
    title: 'Purchases',
    paragraphs: [
      'The App Store or Google Play handles payment. Moonwake asks the store whether you have Pro, and never sees your name or payment details.',
    ],
  },
  {
    icon: 'megaphone',
    title: 'Ads',
    paragraphs: [
      'The free plan can show ads while you are online. An ad provider sees your internet address and type of phone, but never your spots or coordinates. Pro requests no ads.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}

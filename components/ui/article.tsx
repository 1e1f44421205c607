import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Card } from './card';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';

export interface ArticleSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** Long text as one card per section. */
export function Article({ sections }: { sections: ArticleSection[] }): ReactElement[] {
  return sections.map(({ icon, title, paragraphs }) => (
    <Card key={title} style={styles.card}>
      <View style={styles.titleRow}>
        <IconBadge icon={icon} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

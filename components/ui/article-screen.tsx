import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { spacing } from '@/styles/tokens';

import { Card } from './card';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';
import { Text } from './text';

export interface ArticleSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

interface ArticleScreenProps {
  title: string;
  sections: ArticleSection[];
  /** Content below the sections. */
  children?: ReactNode;
}

/** A screen of long text, with one card per section. */
export function ArticleScreen({ title, sections, children }: ArticleScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScrollContent>
        {sections.map((section) => (
          <SectionCard key={section.title} {...section} />
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}

function SectionCard({ icon, title, paragraphs }: ArticleSection): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {!hasLargeText && <IconBadge icon={icon} />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

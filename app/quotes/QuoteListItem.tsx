import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { RADII, SPACING } from '@/constants/layout';
import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { useTheme } from '@/context/ThemeContext';
import type { Quote } from '@/types/quotes';

interface QuoteListItemProps {
  quote: Quote;
  onDelete: (quoteId: string) => void;
}

export const QuoteListItem = memo(function QuoteListItem({
  quote: { id, kind, textTa, creditTa, contextTa, articleId },
  onDelete,
}: QuoteListItemProps): ReactElement {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.body}>
        <AppText variant={isLargeText ? 'label' : 'heading'} weight="semibold">
          {textTa}
        </AppText>
        <View style={styles.sourceRow}>
          <View style={[styles.sourceRule, { backgroundColor: colors.progress }]} />
          <View style={styles.source}>
            <AppText weight="semibold" color="primary">
              {creditTa}
            </AppText>
            {contextTa !== null && (
              <AppText variant="caption" color="textSecondary">
                {contextTa}
              </AppText>
            )}
          </View>
          {kind === 'saved' && (
            <IconButton
              icon="trash-outline"
              size={22}
              color="textSecondary"
              label={QUOTE_STRINGS.deletePassage}
              onPress={() => onDelete(id)}
            />
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="image-outline"
          label={QUOTE_STRINGS.makeCard}
          onPress={() => navigation.navigate('CardStudio', { quoteId: id })}
        />
        {articleId !== null && (
          <Button
            variant="text"
            icon="book-outline"
            label={QUOTE_STRINGS.openArticle}
            onPress={() => navigation.navigate('Reader', { articleId })}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: SPACING.md, padding: SPACING.lg },
  sourceRow: { flexDirection: 'row', alignItems: 'center' },
  sourceRule: { alignSelf: 'stretch', width: 3, marginRight: SPACING.md, borderRadius: RADII.pill },
  source: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

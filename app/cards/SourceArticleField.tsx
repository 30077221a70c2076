import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { ARTICLES, findArticle } from '@/content/articles';
import { CATEGORIES } from '@/content/categories';

interface SourceArticleFieldProps {
  articleId: string | null;
  onChange: (articleId: string | null) => void;
}

export function SourceArticleField({ articleId, onChange }: SourceArticleFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function renderOption(optionId: string | null, label: string): ReactElement {
    return (
      <ChoiceRow
        key={optionId}
        role="radio"
        isChecked={optionId === articleId}
        label={label}
        onPress={() => {
          onChange(optionId);
          setIsPickerOpen(false);
        }}
      />
    );
  }

  return (
    <>
      <Card style={styles.field}>
        <ListRow
          icon="book-outline"
          label={CARD_STRINGS.sourceArticle}
          description={findArticle(articleId)?.titleTa ?? CARD_STRINGS.sourceArticleHint}
          onPress={openPicker}
        />
      </Card>
      {isPickerOpen && (
        <Sheet title={CARD_STRINGS.sourceArticle} onClose={() => setIsPickerOpen(false)}>
          {renderOption(null, CARD_STRINGS.noSourceArticle)}
          {CATEGORIES.map((category) => (
            <View key={category.id}>
              <Divider />
              <AppText role="heading" weight="bold" color="primary" style={styles.categoryName}>
                {category.nameTa}
              </AppText>
              {ARTICLES.filter((article) => article.categoryId === category.id).map((article) =>
                renderOption(article.id, article.titleTa),
              )}
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm, paddingVertical: SPACING.xs },
  categoryName: { marginTop: SPACING.lg },
});

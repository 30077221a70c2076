import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ArticlePickerSheet } from '@/components/ArticlePickerSheet';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListRow } from '@/components/ListRow';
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

  function selectArticle(selectedId: string | null): void {
    onChange(selectedId);
    setIsPickerOpen(false);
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
        <ArticlePickerSheet
          title={CARD_STRINGS.sourceArticle}
          categories={CATEGORIES}
          articles={ARTICLES}
          role="radio"
          checkedIds={articleId === null ? [] : [articleId]}
          onPressArticle={selectArticle}
          onClose={() => setIsPickerOpen(false)}
        >
          <ChoiceRow
            role="radio"
            label={CARD_STRINGS.noSourceArticle}
            isChecked={articleId === null}
            onPress={() => selectArticle(null)}
          />
        </ArticlePickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm, paddingVertical: SPACING.xs },
});

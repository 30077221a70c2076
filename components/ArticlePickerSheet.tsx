import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Divider } from '@/components/Divider';
import { ListSheet } from '@/components/ListSheet';
import type { SheetProps } from '@/components/SheetFrame';
import { SPACING } from '@/constants/layout';
import type { Article, Category } from '@/types/content';

interface ArticlePickerSheetProps extends SheetProps {
  categories: readonly Category[];
  articles: readonly Article[];
  role: 'radio' | 'checkbox';
  checkedIds: readonly string[];
  onPressArticle: (articleId: string) => void;
}

/** Lists `articles` under their categories, after `children`. */
export function ArticlePickerSheet({
  categories,
  articles,
  role,
  checkedIds,
  onPressArticle,
  ...sheetProps
}: PropsWithChildren<ArticlePickerSheetProps>): ReactElement {
  const rows = categories.flatMap((category) => [
    category,
    ...articles.filter((article) => article.categoryId === category.id),
  ]);
  return (
    <ListSheet
      {...sheetProps}
      role={role === 'radio' ? 'radiogroup' : 'group'}
      data={rows}
      keyExtractor={(row) => (isArticle(row) ? row.id : `category:${row.id}`)}
      renderItem={({ item }) =>
        isArticle(item) ? (
          <ChoiceRow
            role={role}
            label={item.titleTa}
            isChecked={checkedIds.includes(item.id)}
            onPress={() => onPressArticle(item.id)}
          />
        ) : (
          <CategoryHeading category={item} />
        )
      }
    />
  );
}

function isArticle(row: Article | Category): row is Article {
  return 'categoryId' in row;
}

function CategoryHeading({ category }: { category: Category }): ReactElement {
  return (
    <View style={styles.heading}>
      <Divider />
      <AppText role="heading" weight="bold" color="primary">
        {category.nameTa}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg },
});

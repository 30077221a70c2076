import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';

export function SourceList({ sourceTitles }: { sourceTitles: readonly string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.list}>
      <ListRow
        icon="documents-outline"
        label={`${READER_STRINGS.sources} (${sourceTitles.length})`}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <AppText variant="caption">{READER_STRINGS.provenance}</AppText>
          {sourceTitles.map((title, index) => (
            <AppText key={title} variant="caption" color="textSecondary">
              {`${index + 1}. ${title}`}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});

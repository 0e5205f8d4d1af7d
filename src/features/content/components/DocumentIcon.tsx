import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Document } from '@/src/api/generated/sdk';
import { AppText, Icon } from '@/src/components/ui';

import { getFormatName } from '../rules/contentItem';
import { useStyles } from '../styles/DocumentIcon.styles';

export function DocumentIcon({ document }: { document: Document }): ReactElement {
  const styles = useStyles();
  const formatName = getFormatName(document);
  const tone = formatName === 'PDF' ? 'danger' : 'info';

  return (
    <View style={[styles.page, styles[tone]]}>
      <Icon name="notes" color={tone} />
      <AppText variant="chip" color={tone} allowFontScaling={false}>
        {formatName}
      </AppText>
    </View>
  );
}

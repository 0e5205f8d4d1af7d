import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Row } from './Stack';
import { useStyles } from './styles/SectionTitle.styles';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <Row isSpread isWrapping style={styles.row}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/Rows';
import { Glyph } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { formatNumber } from '../../rules/formatNumber';
import { useCalls } from '../../store/calls';

/** One of a person's numbers. A tap calls it. */
export const NumberRow = ({ label, number }) => {
  const { t } = useTranslation();
  const dial = useCalls(state => state.dial);
  return (
    <ListRow
      aria-label={spokenName(t('calls.call'), formatNumber(number), label)}
      title={formatNumber(number)}
      subtitle={label}
      trailing={<Glyph name="phone" color="positive" />}
      onPress={() => dial(number)}
    />
  );
};

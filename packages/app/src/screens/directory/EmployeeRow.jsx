import { PresencePortrait, usePresenceWord } from './PresencePortrait';
import { postOf } from './postOf';
import { ListRow } from '../../components/Rows';
import { Caption } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { BAR_TEXT_SCALE } from '../../theme';

/** `verb` starts the row's spoken name, and `mark` follows the extension. */
export const EmployeeRow = ({ employee, verb, mark, ...props }) => {
  const { id, fullName, position, department, extension } = employee;
  const presence = usePresenceWord(id);
  return (
    <ListRow
      aria-label={spokenName(
        verb,
        fullName,
        position,
        department,
        extension,
        presence
      )}
      leading={<PresencePortrait employeeId={id} name={fullName} />}
      title={fullName}
      subtitle={postOf(employee)}
      trailing={
        <>
          <Caption maxFontSizeMultiplier={BAR_TEXT_SCALE}>{extension}</Caption>
          {mark}
        </>
      }
      {...props}
    />
  );
};

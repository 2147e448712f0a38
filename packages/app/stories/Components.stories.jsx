import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { ChipTabs, RadioList } from '../src/components/Choices';
import { ActionButton, IconButton } from '../src/components/Controls';
import { ConfirmDialog } from '../src/components/Dialogs';
import { Dropdown, Field, SearchField } from '../src/components/Fields';
import { HandsetKey, PhoneKeys } from '../src/components/Keys';
import { Banner, EmptyState } from '../src/components/Notices';
import { Column } from '../src/components/Panes';
import { Portrait } from '../src/components/Portraits';
import { ListRow, SectionHeading } from '../src/components/Rows';
import { Sheet } from '../src/components/Sheets';
import { Body, Caption, Title } from '../src/components/Typography';
import { LANGUAGE_CHOICES } from '../src/rules/language';

export default { title: 'Components/Families' };

export const Typography = () => (
  <Column>
    <Title>Maʼlumotnoma</Title>
    <Body>Gʻayrat Xoʻjayev · Ғайрат Хўжаев</Body>
    <Caption>Bosh mutaxassis</Caption>
  </Column>
);

export const Controls = () => (
  <Column>
    <ActionButton label="Connect" />
    <ActionButton label="Connect" busy />
    <ActionButton label="Edit" kind="outlined" icon="edit-2" />
    <ActionButton label="Delete" kind="danger" />
    <IconButton label="Settings" icon="settings" />
  </Column>
);

export const Choices = () => (
  <Column>
    <ChipTabs options={LANGUAGE_CHOICES.slice(2)} value="ru" />
    <RadioList label="Language" options={LANGUAGE_CHOICES} value="ru" />
  </Column>
);

export const Fields = () => (
  <Column>
    <Field label="Name" defaultValue="Dilnoza Karimova" />
    <Field label="Number" error="Enter a number." />
    <Dropdown label="Language" options={LANGUAGE_CHOICES} value="uz-Latn" />
    <SearchField value="" placeholder="Name or number" />
  </Column>
);

export const Keys = () => (
  <Column>
    <PhoneKeys />
    <HandsetKey label="Call" />
    <HandsetKey label="End" ends captioned />
  </Column>
);

export const Rows = () => (
  <>
    <SectionHeading>Bookmarks</SectionHeading>
    <ListRow
      leading={<Portrait name="Dilnoza Karimova" dotColor="positive" />}
      title="Dilnoza Karimova"
      subtitle="Bosh hisobchi"
      actions={<IconButton icon="phone" label="Call" />}
    />
  </>
);

export const Notices = () => (
  <Column>
    <Banner text="The phone system does not answer." />
    <Banner tone="negative" text="Not sent." action={{ label: 'Try again' }} />
    <EmptyState icon="clock" title="No calls yet" hint="Calls appear here." />
  </Column>
);

export const Dialogs = () => (
  <ConfirmDialog
    title="Clear the call history?"
    message="Recordings stay."
    confirmLabel="Clear all"
  />
);

export const Sheets = () => (
  <BottomSheetModalProvider>
    <Sheet title="Transfer">
      <Rows />
    </Sheet>
  </BottomSheetModalProvider>
);

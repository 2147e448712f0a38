import { Refusal } from '@jarang/shared/errors.js';

/** Letters and digits only, so that "Ф.И.О." is "ФИО" and "Boʻlim" is "Bo'lim". */
const fold = header =>
  header
    .toLowerCase()
    .normalize()
    .replaceAll('ё', 'е')
    .replace(/[^\p{Ll}\p{Lo}\d]/gu, '');

// Patterns for folded headers. Where a file has several columns for one field,
// the earlier pattern wins: Outlook's "Job Title" beats its honorific "Title".
const PHONE =
  '(?:tel|(?:tele)?phones?|numbers?|no|тел|телефон[аы]?|номер|telefoni?|raqami?|телефони|ра[кқ]ами?){0,2}';
const PHONE_KIND =
  '(?:mobile|cell|work|office|business|primary|моб|мобильный|сот|сотовый|раб|рабочий|служебный|гор|городской|контактный|основной|переносной|mobil|uyali|qol|ish|xizmat|shahar|мобил|уяли|қўл|иш|хизмат|шаҳар)';
const PATTERNS = {
  personnelNumber: [
    '(?:personnel|employee|staff)(?:number|no|id)',
    'таб(?:ельный)?(?:номер|n)?|tabel(?:raqami?)?|табел(?:ь)?(?:ра[кқ]ами?)?'
  ],
  username: [
    'samaccountname',
    'username|login|логин|имяпользователя|учетнаязапись|foydalanuvchinomi|фойдаланувчиноми'
  ],
  fullName: [
    'fullname|displayname|employeename|полноеимя|toliqismi?|тўлиқисми?',
    'фио(?:сотрудника|работника|полностью)?|(?:xodim(?:ning)?)?fi(?:sh|o)|(?:ходим(?:нинг)?)?фи[шо]',
    'фамилияи?имя(?:и?отчество)?|familiya(?:si)?ismi?(?:va)?(?:sharifi?|otasiningismi)?|фамилия(?:си)?исми?(?:ва)?(?:шарифи?|отасинингисми)?|ismi?(?:sharifi?|familiya(?:si)?)|исми?(?:шарифи?|фамилия(?:си)?)',
    'name|employee|сотрудник|работник|xodim|ходим',
    'cn'
  ],
  lastName: ['lastname|surname|familyname|sn|фамилия(?:си)?|familiya(?:si)?'],
  firstName: ['firstname|givenname|имя(?:и?отчество)?|ismi?|исми?'],
  middleName: [
    'middlename|patronymic|отчество|otasiningismi|отасинингисми|sharifi?|шарифи?'
  ],
  department: [
    'department(?:name)?|dept|(?:наименование|название)?(?:отдела?|(?:структурно(?:е|го))?подразделени[ея])(?:организации)?|bolimi?(?:nomi)?|б[ўу]лими?(?:номи)?|(?:tarkibiy)?bolinma(?:si)?|(?:таркибий)?бўлинма(?:си)?',
    'division|департамент|управление|departament|boshqarma(?:si)?|бошқарма(?:си)?'
  ],
  position: [
    'position|jobtitle|(?:занимаемая|наименование)?должност[ьи]|(?:egallabturgan)?lavozimi?|(?:эгаллабтурган)?лавозими?',
    'title'
  ],
  extension: [
    `${PHONE}(?:ext|(?:user)?extension|internal|вн|внут|внутр|внутренний|доб|добавочный|ichki|ички)${PHONE}|ip(?:phone|телефон|telefon)`
  ],
  phones: [
    `${PHONE}${PHONE_KIND}${PHONE}\\d?|(?=tel|phone|тел|номертел)${PHONE}\\d?`
  ],
  email: [
    '[eе]?mail(?:address)?|(?:адрес)?(?:эл|электронн(?:ая|ой)|электрон)?почт[аы](?:си|манзили)?|(?:e|elektron)?pochta(?:si|manzili)?'
  ],
  recoveryMobile: ['recoverymobile'],
  sipSecret: ['(?:sip)?secret|sippassword'],
  technology: ['tech'],
  objectClass: ['objectclass'],
  accountControl: ['useraccountcontrol'],
  enabled: ['enabled'],
  disabled: ['disabled']
};

const HEADERS = Object.entries(PATTERNS).flatMap(([field, patterns]) =>
  patterns.map((pattern, rank) => ({
    field,
    rank,
    pattern: new RegExp(`^(?:${pattern})$`)
  }))
);

const usualHeader = text => {
  const folded = fold(text);
  return HEADERS.find(({ pattern }) => pattern.test(folded));
};

/** Also knows a header in two languages, such as "Lavozimi / Должность". */
const recognise = text => {
  const [first, ...others] = text.split(/[/\n]/).map(usualHeader);
  const doAgree = others.every(other => other?.field === first?.field);
  return usualHeader(text) ?? (doAgree ? first : undefined);
};

/** Reads one `--column FIELD=HEADER`. */
export const parseColumnChoice = choice => {
  const [, name = '', header] = /^([^=]*)=(.*)$/s.exec(choice) ?? [];
  const field = usualHeader(name)?.field;
  if (field) return { field, header: header.trim(), rank: -1 };
  throw new Refusal(
    'invalid_request',
    `--column ${choice}: write FIELD=HEADER, where FIELD is personnelNumber, username, fullName, lastName, firstName, middleName, department, position, extension, phones, email, recoveryMobile, sipSecret, enabled or disabled.`
  );
};

/** "№" and "#" fold to nothing, and so are compared as they stand. */
export const isHeader = (cell, header) =>
  header !== '' && (fold(cell) || cell.trim()) === (fold(header) || header);

/** Gives `{ field: [column indexes] }` for a row taken as the header. */
export const mapColumns = (cells, choices) => {
  const found = cells.map(
    cell =>
      choices.find(({ header }) => isHeader(cell, header)) ?? recognise(cell)
  );
  const rivals = [...choices, ...found.filter(Boolean)];
  const columns = {};
  found.forEach((own, index) => {
    const beats = rival => rival.field === own.field && rival.rank < own.rank;
    if (own && !rivals.some(beats)) (columns[own.field] ??= []).push(index);
  });

  // Beside "Surname" alone, "Name" is the first name.
  const { fullName, ...others } = columns;
  const isFirstName =
    columns.lastName &&
    !columns.firstName &&
    fullName &&
    fold(cells[fullName[0]]) === 'name';
  return isFirstName ? { ...others, firstName: fullName } : columns;
};

// An invented ministry. Its staff list mixes both scripts, as real ones do.
import { readFileSync } from 'node:fs';

export const ECHO_EXTENSION = '2045';

export const sampleLogins = JSON.parse(
  readFileSync(new URL('../sampleAccounts.json', import.meta.url), 'utf8')
);

const words = text => text.split(', ');

const LATIN = {
  men: words('Bobur, Jasur, Otabek, Ulugʻbek, Sherzod, Farrux, Jahongir'),
  women: words('Gulnora, Nigora, Shahnoza, Zilola, Feruza, Mohira, Raʼno'),
  surnames: words(
    'Xoʻjayev, Qodirov, Yoʻldoshev, Toshmatov, Gʻaniyev, Ergashev, Hakimov, Joʻrayev, Nazarov, Ismoilov, Sobirov, Usmonov, Mirzayev, Abdullayev, Boboyev, Choriyev, Oripov'
  ),
  feminine: 'a'
};
const CYRILLIC = {
  men: words('Акмал, Баҳодир, Рустам, Шуҳрат, Тимур, Элёр, Анвар'),
  women: words('Дилфуза, Лола, Наргиза, Юлдуз, Елена, Мунира, Севара'),
  surnames: words(
    'Раҳмонов, Қосимов, Ўринов, Холматов, Турсунов, Ёқубов, Саидов, Аҳмедов, Жалилов, Шарипов, Файзиев, Норматов, Зокиров'
  ),
  feminine: 'а'
};
const DEPARTMENTS = words(
  'Axborot texnologiyalari, Buxgalteriya, Devonxona, Kadrlar boʻlimi, Matbuot xizmati, Moliya boshqarmasi, Murojaatlar boʻlimi, Xalqaro aloqalar, Yuridik boʻlim, Ички аудит, Хўжалик бўлими'
);
const POSITIONS = words(
  'Bosh mutaxassis, Yetakchi mutaxassis, Mutaxassis, Inspektor, Maslahatchi'
);
const ACCOUNT_NAMES = {
  aziz: 'Aziz Rahimov',
  dilnoza: 'Dilnoza Karimova',
  olga: 'Ольга Петрова',
  sardor: 'Sardor Aliyev',
  malika: 'Malika Yusupova'
};

const pick = (list, index) => list[index % list.length];

const jobAt = index => ({
  department: pick(DEPARTMENTS, index),
  position:
    index < DEPARTMENTS.length ? 'Boʻlim boshligʻi' : pick(POSITIONS, index)
});

const phonesOf = extension => [
  `+99871000${extension}`,
  `+99890000${extension}`
];

const inventPerson = index => {
  const script = index % 3 === 0 ? CYRILLIC : LATIN;
  const surname = pick(script.surnames, index);
  const extension = String(2100 + index);
  return {
    username: `staff${extension}`,
    fullName:
      index % 2
        ? `${pick(script.women, index)} ${surname}${script.feminine}`
        : `${pick(script.men, index)} ${surname}`,
    ...jobAt(index),
    extension,
    phones: phonesOf(extension).slice(0, 1 + (index % 2))
  };
};

export const samplePeople = [
  ...sampleLogins.map((login, index) => ({
    ...login,
    fullName: ACCOUNT_NAMES[login.username],
    ...jobAt(DEPARTMENTS.length + index),
    phones: phonesOf(login.extension),
    email: `${login.username}@ministry.example`
  })),
  ...Array.from({ length: 195 }, (_, index) => inventPerson(index))
];

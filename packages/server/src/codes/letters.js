export const CODE_LETTERS = {
  'uz-Latn': code => ({
    subject: 'Jarang uchun kirish kodi',
    text: `Jarang uchun kirish kodingiz: ${code}. U 10 daqiqa amal qiladi. Kodni hech kimga aytmang.`
  }),
  'uz-Cyrl': code => ({
    subject: 'Jarang учун кириш коди',
    text: `Jarang учун кириш кодингиз: ${code}. У 10 дақиқа амал қилади. Кодни ҳеч кимга айтманг.`
  }),
  ru: code => ({
    subject: 'Код для входа в Jarang',
    text: `Ваш код для входа в Jarang: ${code}. Он действует 10 минут. Никому его не сообщайте.`
  }),
  en: code => ({
    subject: 'Your Jarang sign-in code',
    text: `Your Jarang sign-in code is ${code}. It works for 10 minutes. Tell it to no one.`
  })
};

// Hermes lacks plural rules, and i18next would pick wrong Russian forms.
import 'intl-pluralrules';

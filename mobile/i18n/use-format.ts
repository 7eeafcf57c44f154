import { useTranslation } from 'react-i18next';
import { formats } from './format';

/** The formatters of the language in use. The object is stable, so it is safe in dependency lists. */
export const useFormat = () => formats[useTranslation().i18n.language === 'ko' ? 'ko' : 'en'];

import { useTranslation } from 'react-i18next';

/** The other party of a call or CallRecord: `name` if known, and a `title`. */
export const useCaller = ({ remoteName, remoteNumber }) => {
  const { t } = useTranslation();
  return {
    name: remoteName,
    title: remoteName || remoteNumber || t('calls.unknownCaller')
  };
};

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../components/Notices';
import { useNotices } from '../store/notices';

const SHOWN_FOR_MS = 5000;

export const NoticeHost = () => {
  const { t } = useTranslation();
  const notice = useNotices(state => state.notice);
  const dismiss = useNotices(state => state.dismiss);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  return notice && <Toast text={t(notice.key, notice.values)} />;
};

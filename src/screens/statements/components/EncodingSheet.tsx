import { useTranslation } from 'react-i18next';

import type { StatementEncoding } from '../../../api/statements';
import { OptionSheet } from '../../../components';

const ENCODING_NAMES = {
  utf_8: 'UTF-8',
  cp950: 'Big5',
  big5hkscs: 'Big5-HKSCS',
  gb18030: 'GB18030, GBK',
  utf_16: 'UTF-16',
  cp1252: 'Windows-1252',
  cp1250: 'Windows-1250',
  cp1251: 'Windows-1251',
  cp932: 'Shift JIS',
  cp949: 'EUC-KR',
} satisfies Record<StatementEncoding, string>;

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Null lets the server choose. */
  selectedEncoding: StatementEncoding | null;
  onSelect: (encoding: StatementEncoding | null) => void;
}

export function EncodingSheet({ selectedEncoding, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const encodings = Object.keys(ENCODING_NAMES) as StatementEncoding[];
  return (
    <OptionSheet
      {...sheetProps}
      title={t('statements.encoding.title')}
      selectedValue={selectedEncoding}
      options={[
        { value: null, label: t('statements.encoding.automatic') },
        ...encodings.map(encoding => ({
          value: encoding,
          label: t(`statements.encoding.names.${encoding}`),
          description: ENCODING_NAMES[encoding],
        })),
      ]}
    />
  );
}

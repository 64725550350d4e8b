import type { IconName } from '../../components';
import type { BiometryType } from '../../services/biometrics';

export const BIOMETRY_ICONS = {
  faceId: 'scan-outline',
  touchId: 'finger-print',
  generic: 'finger-print',
} satisfies Record<BiometryType, IconName>;

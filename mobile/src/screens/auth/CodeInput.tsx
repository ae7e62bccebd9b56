import { SIGN_IN_CODE_LENGTH } from '@shiftlark/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { FieldError } from '../../components/forms/FieldFrame';
import { Column } from '../../components/layout/Stack';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';

export function CodeInput({
  error,
  onChange,
}: {
  error: string | undefined;
  onChange: (code: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <OtpInput
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        hideStick
        focusColor={colors.link}
        onTextChange={onChange}
        textInputProps={{ 'aria-label': t('auth.code'), autoComplete: 'one-time-code' }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: { gap: 6 },
          pinCodeContainerStyle: {
            flex: 1,
            width: 'auto',
            height: sizes.input,
            borderRadius: radii.input,
            borderColor: error ? colors.error : colors.inputBorder,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: { ...typography.headline, color: colors.strong },
        }}
      />
      <FieldError error={error} />
    </Column>
  );
}

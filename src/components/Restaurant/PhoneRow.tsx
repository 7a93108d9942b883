import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { createPhoneUrl, formatPhoneNumber } from '../../utils/restaurant/phoneNumber';
import { ListRow } from '../UI/ListRow';

interface PhoneRowProps {
  phone: string;
}

/** On a device that cannot place calls, the number becomes selectable text after the first tap. */
export function PhoneRow({ phone }: PhoneRowProps): ReactElement {
  const { linking } = useServices();
  const [canCall, setCanCall] = useState(true);
  const label = formatPhoneNumber(phone);

  function startCall(): void {
    linking.openUrl(createPhoneUrl(phone)).catch(() => {
      setCanCall(false);
      showToast("Couldn't start the call. Touch and hold the number to copy it.");
    });
  }

  if (!canCall) {
    return <ListRow icon={Phone} label={label} />;
  }
  return (
    <ListRow
      icon={Phone}
      label={label}
      labelColor="linkText"
      aria-label={`Call ${label}`}
      onPress={startCall}
    />
  );
}

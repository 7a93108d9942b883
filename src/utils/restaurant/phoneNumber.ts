const NORTH_AMERICAN_NUMBER = /^\+1(\d{3})(\d{3})(\d{4})$/;

export function formatPhoneNumber(phone: string): string {
  return phone.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
}

export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

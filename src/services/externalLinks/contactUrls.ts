export function buildPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber}`;
}

/** Encodes `address`, so that a `?` or `&` in it cannot add a header to the message. */
export function buildEmailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

import { useEffect } from 'react';

import { ContactDateSheet } from './ContactDateSheet';
import { useAcceptedOffer } from './next-date-offer';

function close() {
  useAcceptedOffer.setState({ contact: null });
}

/** Opens the date sheet over whichever screen the offer of a next date was taken on. */
export function NextDateOutlet() {
  const contact = useAcceptedOffer((offer) => offer.contact);
  useEffect(() => close, []);
  return contact && <ContactDateSheet contact={contact} onClose={close} />;
}

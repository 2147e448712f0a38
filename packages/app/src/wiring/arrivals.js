import { numberInLink } from '../rules/links';

/** Leads a tapped alert or link to its screen, which stays behind the lock. */
export const wireArrivals = ({ adapters, destination }) => {
  const { openTab } = destination.getState();
  adapters.alerts.onOpen(({ tab, params }) => tab && openTab(tab, params));
  adapters.links.subscribe(link => {
    const number = numberInLink(link);
    if (number) openTab('Keypad', { number });
  });
};

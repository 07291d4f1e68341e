/** Matters for tests: a payment order delivered by hand, unless told otherwise. */

export function aMatter(changes = {}) {
  return {
    id: 'one',
    label: 'Card company claim',
    docType: 'payment-order',
    arrival: 'delivered',
    answer: null,
    receivedOn: '2027-01-05',
    decidedOn: null,
    note: '',
    createdAt: '2027-01-05T03:00:00.000Z',
    updatedAt: '2027-01-05T03:00:00.000Z',
    ...changes,
  };
}

/** By `<collection>/<id>`, as they are stored. */
export function storedMatters(...changes) {
  return Object.fromEntries(changes.map(aMatter).map((matter) => [`matters/${matter.id}`, matter]));
}

import { type Booking, EXTRACT_TIMEOUT_MS, bookingSchema } from '../../lib/booking/booking';

export type ExtractFailure = 'noCruise' | 'unreachable' | 'serverFault';
type Extraction = { booking: Booking; failure?: never } | { booking?: never; failure: ExtractFailure };

/** Sends the text and nothing else. It never throws, and gives up after 15 seconds or when `request` is aborted. */
export async function extractBooking(
  address: string,
  text: string,
  request: AbortController,
): Promise<Extraction> {
  const deadline = setTimeout(() => request.abort(), EXTRACT_TIMEOUT_MS);
  try {
    const response = await fetch(address, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ text }),
      credentials: 'omit',
      // In a browser, the page's address may hold a record's id.
      referrerPolicy: 'no-referrer',
      signal: request.signal,
    });
    if (!response.ok) return { failure: response.status === 422 ? 'noCruise' : 'serverFault' };
    const { data: booking } = bookingSchema.safeParse(await response.json());
    return booking ? { booking } : { failure: 'serverFault' };
  } catch (error) {
    return { failure: error instanceof SyntaxError ? 'serverFault' : 'unreachable' };
  } finally {
    clearTimeout(deadline);
  }
}

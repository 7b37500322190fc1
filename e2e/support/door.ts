import { KIOSK_PIN } from '../../backend/tests/support/api-client';
import { at, expect } from './fixtures';

const MINUTE = 60_000;

/** Whether a request is the poll of a door that is up and has nothing queued. */
export const isSettledPoll = (request) =>
  /\/kiosk\/bookings.*wait=20/.test(request.url()) && !request.url().includes('pending');

export function doorOn(page) {
  const band = page.getByTestId('band');
  const sheet = page.getByRole('dialog');
  return {
    band,
    sheet,
    next: page.getByTestId('next-strip'),
    timeline: page.getByTestId('timeline'),
    alarm: page.getByTestId('alarm'),
    shows: (state: string) => expect(band.getByRole('status').first()).toHaveText(state),
    tap: (name: string) => band.getByRole('button', { name, exact: true }).click(),
    choose: (name: string | RegExp) => sheet.getByRole('button', { name }).click(),
    async unlock(pin = KIOSK_PIN) {
      await page.getByRole('heading', { level: 1 }).hover();
      await page.mouse.down();
      await expect(sheet).toBeVisible();
      await page.mouse.up();
      await sheet.getByLabel('Administrator PIN').fill(pin);
      await sheet.getByRole('button', { name: 'Unlock' }).click();
    },
  };
}

/** Gives the browser a paired tablet's secret, without opening the app. */
export async function pairBrowser(page, site, address = site.url) {
  const tablet = await site.pairTablet(site.room.id);
  await page.goto(`${address}/health`);
  await page.evaluate(
    (secret) => localStorage.setItem('doorplate.device-secret', secret),
    tablet.secret,
  );
  return tablet;
}

/** Sets the server's clock, and waits for the door to follow it. */
export async function moveClock(page, site, time: string, date?: string) {
  const told = page.waitForResponse(async (reply) => {
    const { serverTime } = await reply.json().catch(() => ({}));
    return serverTime >= at(time, date);
  });
  site.clock.set(at(time, date));
  // A poll that reaches the server just after the jump would wait its full time.
  const nudge = setInterval(() => site.clock.advance(0), 300);
  await told.then(() => page.waitForRequest(/kiosk\/bookings/)).finally(() => clearInterval(nudge));
}

/** Pairs the browser with the site's room, and opens the door. */
export async function openDoor(page, site) {
  const tablet = await pairBrowser(page, site);
  const settled = page.waitForRequest(isSettledPoll, { timeout: 60_000 });
  await page.goto(`${site.url}/door`);
  await settled;
  return {
    ...doorOn(page),
    tablet,
    moveTo: (time: string, date?: string) => moveClock(page, site, time, date),
    /** For an offline door, after `page.clock.install()`. It stays awake all the way. */
    async passMinutes(minutes: number) {
      for (let passed = 0; passed < minutes; passed++) {
        await page.clock.fastForward(MINUTE);
        site.clock.advance(MINUTE);
      }
    },
  };
}

/** The door at 10:03, with Sprint review checked in until 11:00. */
export async function meetingInUse(page, site) {
  const record = await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await door.moveTo('10:03');
  await door.tap('Check in');
  await expect.poll(() => loggedTypes(site)).toEqual(['check_in']);
  return { ...door, record };
}

export const loggedTypes = async (site) => (await site.storedEvents()).map(({ type }) => type);

/** Counts the times that a sound has really begun to play, and gets some way in. */
export async function listenForSound(page) {
  await page.addInitScript(() => {
    const heard = (window.soundsHeard = []);
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        let began;
        this.addEventListener('playing', () => (began = Date.now()));
        this.addEventListener('pause', () => (began = undefined));
        this.addEventListener('timeupdate', () => {
          if (!began || this.paused || this.currentTime === 0) return;
          heard.push({ began, source: this.currentSrc });
          began = undefined;
        });
      }
    };
  });
  return () => page.evaluate(() => window.soundsHeard);
}

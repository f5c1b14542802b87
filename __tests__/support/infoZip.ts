import which from 'which';

const isInstalled = ['zip', 'unzip'].every((tool) => which.sync(tool, { nothrow: true }));

/** Why the checks with Info-ZIP are skipped, if they are. CI never skips them. */
export const infoZipMissing =
  isInstalled || process.env.CI
    ? null
    : "Info-ZIP's zip and unzip are not on PATH, so their checks are skipped.";

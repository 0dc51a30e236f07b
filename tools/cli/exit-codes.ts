export const EXIT_CODES = {
  invalidPack: 1,
  usage: 2,
  failure: 3,
  interrupted: 130,
} as const;

export const EXIT_CODE_HELP = `
Exit codes:
  0    done
  ${EXIT_CODES.invalidPack}    the pack has errors, or warnings under --strict
  ${EXIT_CODES.usage}    the command line is wrong
  ${EXIT_CODES.failure}    something else failed, such as writing to a folder
  ${EXIT_CODES.interrupted}  interrupted`;

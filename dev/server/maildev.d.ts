declare module 'maildev' {
  export default class MailDev {
    constructor(options: { ip: string; smtp: number; web: number; silent: boolean });
    listen(onListening: (error?: Error) => void): void;
  }
}

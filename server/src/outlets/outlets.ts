export interface SmsSender {
  /** `to` is in E.164. Rejects unless the message was taken for delivery. */
  send(to: string, text: string): Promise<void>;
}

export interface OperatorMail {
  send(subject: string, text: string): Promise<void>;
}

/** The server's ways out to the world, which its entry point hands in. */
export interface Outlets {
  sms: SmsSender;
  mail?: OperatorMail;
}

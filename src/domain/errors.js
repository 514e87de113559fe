/** An expected failure. `message` is technical; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

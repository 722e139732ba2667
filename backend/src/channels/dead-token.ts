/** How a push channel rejects when the phone's system no longer knows the token. */
export class DeadToken extends Error {}

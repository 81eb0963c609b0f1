// Not a route parameter, which a browser would keep in its history and a proxy in its log.
let typed = '';

export function noteTypedEmail(email: string): void {
  typed = email;
}

/** The address last seen in the sign-in form, for the form that asks for a reset link. */
export function typedEmail(): string {
  return typed;
}

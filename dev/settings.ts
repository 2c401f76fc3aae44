export const DEV_API_PORT = 4000;
export const DEV_EXPO_PORT = 8081;
export const DEV_SMTP_PORT = 2525;
export const DEV_MAILBOX_PORT = 4001;

export const DEV_BILLING_SECRET = 'development-only-billing-secret-0123456789';

/** Every demo user has this password. Maria's account has the richest data. */
export const DEMO_LOGIN = { email: "maria@corkwell.test", password: "corkwell-demo" };

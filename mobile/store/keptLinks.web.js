// A browser keeps the link in its address bar.

export const keepLinks = async () => {};

export const forgetLinks = async () => {};

export const readLinks = async () => null;

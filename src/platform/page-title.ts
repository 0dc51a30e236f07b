/** Names the browser tab. Phones have none. */
export function setPageTitle(_title: string): void {}

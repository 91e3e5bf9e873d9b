// Browsers withhold crypto.randomUUID on plain http.
export { v4 as newId } from 'uuid';

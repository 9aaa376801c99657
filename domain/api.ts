/** The server sets this header on every response. One without it comes from another host, such as a captive portal. */
export const API_MARKER_HEADER = 'kothar-api';

export const SpanScreen = () => null;

// A phone has nothing to load: app.config.ts builds its fonts into the app.

// On a phone, screens that are out of sight are detached by default.

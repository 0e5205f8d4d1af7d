package config

// Appeals holds the legal periods. The defaults of the first three are those of Federal Law 59-FZ.
type Appeals struct {
	RegistrationDays uint8 `env:"APPEAL_REGISTRATION_DAYS" envDefault:"3"`
	AnswerDays       uint8 `env:"APPEAL_ANSWER_DAYS" envDefault:"30"`
	MaxExtensionDays uint8 `env:"APPEAL_MAX_EXTENSION_DAYS" envDefault:"30"`
	// RetentionYears is how long a deleted account's appeal is kept after it is closed.
	RetentionYears uint8 `env:"APPEAL_RETENTION_YEARS" envDefault:"5"`
}

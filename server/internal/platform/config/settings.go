package config

import (
	"log/slog"
	"time"
)

// Database holds the PostgreSQL settings.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Storage holds the blob bucket's settings.
type Storage struct {
	URL string `env:"STORAGE_URL,notEmpty"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string      `env:"SMTP_HOST,notEmpty"`
	Port     uint16      `env:"SMTP_PORT" envDefault:"587"`
	Username string      `env:"SMTP_USERNAME"`
	Password string      `env:"SMTP_PASSWORD"`
	TLS      TLSMode     `env:"SMTP_TLS" envDefault:"starttls"`
	From     MailAddress `env:"MAIL_FROM,notEmpty"`
}

// Application holds the settings that the features and the middleware read.
type Application struct {
	Appeals
	PublicURL      Origin    `env:"PUBLIC_URL,notEmpty"`
	SecretKey      SecretKey `env:"SECRET_KEY,notEmpty"`
	TrustedProxies Networks  `env:"TRUSTED_PROXIES"`
	// SignInCodesPerIP is the number of codes that one client address can request in 10 minutes.
	// The default allows for carrier NAT.
	SignInCodesPerIP uint32 `env:"SIGN_IN_CODES_PER_IP" envDefault:"300"`
}

// Process holds the listeners' and the logger's settings.
type Process struct {
	HTTPAddr        string        `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr     string        `env:"METRICS_ADDR"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"60s"`
}

package main

import (
	"maps"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"

	"otklik/server/internal/platform/config"
)

type devSettings struct {
	config.Storage
	config.Application
	config.Process
}

// loadSettings reads the environment, with a default for each setting that production requires.
func loadSettings(origin, storageDirectory string) (devSettings, error) {
	environment := map[string]string{
		"PUBLIC_URL":           origin,
		"STORAGE_URL":          (&url.URL{Scheme: "file", Path: storageDirectory}).String(),
		"SECRET_KEY":           "a public key for development only",
		"SIGN_IN_CODES_PER_IP": "100000",
		"LOG_LEVEL":            "warn",
		"SHUTDOWN_TIMEOUT":     "1s",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Parse[devSettings](environment)
}

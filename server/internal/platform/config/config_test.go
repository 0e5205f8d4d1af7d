package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/config"
)

type allSettings struct {
	config.SMTP
	config.Application
	config.Process
}

func buildEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":  "mail.example.org",
		"MAIL_FROM":  "Отклик <noreply@example.org>",
		"PUBLIC_URL": "https://otklik.example.org/",
		"SECRET_KEY": strings.Repeat("k", 32),
	}
}

func TestParse_OnlyRequiredSettings_UsesSafeDefaults(t *testing.T) {
	t.Parallel()
	settings, err := config.Parse[allSettings](buildEnvironment())

	require.NoError(t, err)
	require.Equal(t, config.TLSModeStartTLS, settings.TLS)
	require.Empty(t, settings.TrustedProxies)
	require.Empty(t, settings.MetricsAddr)
}

func TestParse_PublicURLWithTrailingSlash_RemovesSlash(t *testing.T) {
	t.Parallel()
	settings, err := config.Parse[config.Application](buildEnvironment())

	require.NoError(t, err)
	require.Equal(t, config.Origin("https://otklik.example.org"), settings.PublicURL)
}

func TestParse_EmptyEnvironment_NamesEachMissingSetting(t *testing.T) {
	t.Parallel()
	_, err := config.Parse[allSettings](map[string]string{})

	for name := range buildEnvironment() {
		require.ErrorContains(t, err, "setting "+name+" is missing")
	}
}

func TestParse_InvalidValue_NamesSetting(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"SMTP_PORT":        "70000",
		"SMTP_TLS":         "ssl",
		"MAIL_FROM":        "noreply",
		"PUBLIC_URL":       "otklik.example.org",
		"SECRET_KEY":       strings.Repeat("k", 31),
		"TRUSTED_PROXIES":  "10.0.0.0/8, proxy",
		"SHUTDOWN_TIMEOUT": "60",
		"LOG_LEVEL":        "verbose",
	} {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Parse[allSettings](environment)

		require.ErrorContains(t, err, "setting "+name+" is invalid")
	}
}

func TestDeriveKey_DifferentPurposes_ReturnsDifferentKeys(t *testing.T) {
	t.Parallel()
	key := config.SecretKey(strings.Repeat("k", 32))
	require.NotEqual(t, key.DeriveKey("first"), key.DeriveKey("second"))
}

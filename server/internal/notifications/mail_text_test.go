package notifications

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/contract"
)

func listEnumValues(t *testing.T, schemaName string) (values []string) {
	t.Helper()
	document, err := contract.LoadDocument()
	require.NoError(t, err)
	for _, value := range document.Components.Schemas[schemaName].Value.Enum {
		values = append(values, fmt.Sprint(value))
	}
	return values
}

func TestComposeMessage_EachKindAndLanguageOfContract_HasCompleteText(t *testing.T) {
	t.Parallel()
	for _, language := range listEnumValues(t, "Language") {
		for _, kind := range listEnumValues(t, "NotificationKind") {
			message := composeMessage(&queuedMail{Kind: Kind(kind), Language: language})

			require.NotEmpty(t, message.Subject, "%s in %s", kind, language)
			require.NotContains(t, message.Subject+message.Text, "{")
		}
	}
}

func TestGetStatusLabel_EachStatusAndLanguageOfContract_HasLabel(t *testing.T) {
	t.Parallel()
	for _, language := range listEnumValues(t, "Language") {
		for _, status := range listEnumValues(t, "AppealStatus") {
			require.NotEmpty(t, GetStatusLabel(language, status), "%s in %s", status, language)
		}
	}
}

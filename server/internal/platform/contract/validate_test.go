package contract

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

func getSchema(t testing.TB, name string) *openapi3.Schema {
	t.Helper()
	document, err := LoadDocument()
	require.NoError(t, err)
	return document.Components.Schemas[name].Value
}

func TestDecodeJSON_SeveralInvalidFields_ListsEach(t *testing.T) {
	t.Parallel()
	content := `{"setId": "1", "answers": [{"remainingSec": 31}, {}]}`

	_, err := decodeJSON([]byte(content), getSchema(t, "QuizAttempt"))

	require.ElementsMatch(t, []problem.FieldError{
		{Field: "setId", Code: problem.FieldInvalid},
		{Field: "answers", Code: problem.FieldTooShort},
		{Field: "answers.0.remainingSec", Code: problem.FieldOutOfRange},
		{Field: "answers.1.remainingSec", Code: problem.FieldRequired},
	}, problem.FromError(err).Fields)
}

func TestDecodeJSON_Emoji_CountsAsOneCharacter(t *testing.T) {
	t.Parallel()
	content := `{"displayName": "` + strings.Repeat("🙂", 30) + `"}`

	_, err := decodeJSON([]byte(content), getSchema(t, "UserUpdate"))

	require.NoError(t, err)
}

func TestDecodeJSON_EscapedBackslashBeforeU0000_IsAccepted(t *testing.T) {
	t.Parallel()
	_, err := decodeJSON([]byte(`{"displayName": "\\u0000"}`), getSchema(t, "UserUpdate"))

	require.NoError(t, err)
}

func TestDecodeJSON_NullOptionalField_CountsAsAbsent(t *testing.T) {
	t.Parallel()
	value, err := decodeJSON([]byte(`{"email": "a@example.org", "language": null}`), getSchema(t, "SignInCodeRequest"))

	require.NoError(t, err)
	require.Equal(t, map[string]any{"email": "a@example.org"}, value)
}

func FuzzDecodeJSON_AnyBody_IsRefusedOrStorable(f *testing.F) {
	schema := getSchema(f, "UserUpdate")
	for _, content := range []string{`{"displayName": "Имя"}`, `{"displayName": "a\u0000"}`, `{"x": ["\u0000"]}`, "\xff"} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		value, err := decodeJSON(content, schema)
		if err != nil {
			require.Less(t, problem.FromError(err).Status, http.StatusInternalServerError)
			return
		}
		object, isObject := value.(map[string]any)
		require.True(t, isObject)
		displayName, _ := object["displayName"].(string)
		require.True(t, text.IsStorable(displayName))
	})
}

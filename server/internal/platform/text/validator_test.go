package text_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/problem"
	"otklik/server/internal/platform/text"
)

func TestCheckText_InvalidValue_ReturnsFieldCode(t *testing.T) {
	t.Parallel()
	for value, expectedCode := range map[string]string{" я ": "too_short", "яяяя": "too_long", "я\x00": "invalid"} {
		var validator text.Validator

		validator.CheckText("title", value, 2, 3)

		require.Equal(t, problem.NewFieldError("title", expectedCode), validator.Err())
	}
}

func TestCheckText_MaxLengthBetweenSpaces_IsValid(t *testing.T) {
	t.Parallel()
	var validator text.Validator

	validator.CheckText("title", " яя🙏\n", 2, 3)

	require.NoError(t, validator.Err())
}

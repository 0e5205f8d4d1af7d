package appeals

import (
	"fmt"
	"mime/multipart"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/problem"
)

func TestParseSerialNo_TypedNumber_ReturnsSerialNo(t *testing.T) {
	t.Parallel()
	for _, query := range []string{"2027-0000123", " № 2027–0000123 ", "No. 2027 - 123", "2027 0000123", "0000123", "123"} {
		serialNo, isNumber := parseSerialNo(query)

		require.True(t, isNumber, query)
		require.EqualValues(t, 123, serialNo, query)
	}
}

func FuzzParseSerialNo_AcceptedQuery_EndsInSerialNo(f *testing.F) {
	for _, seed := range []string{"№ 2027-0000123", "Иванов", "99999999999999999999", "2027-"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, query string) {
		if serialNo, isNumber := parseSerialNo(query); isNumber {
			require.True(t, strings.HasSuffix(strings.TrimSpace(query), strconv.FormatInt(serialNo, 10)))
		}
	})
}

func FuzzNormalizeFileName_AcceptedName_HasNoPathOrControlCharacter(f *testing.F) {
	for _, seed := range []string{"Жалоба №1 (копия).PDF", `../..\scan.pdf`, "scan\r\n.pdf", "scan\u202efdp.exe"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, name string) {
		if normalized, err := normalizeFileName(name); err == nil {
			require.NotEmpty(t, normalized)
			require.False(t, strings.ContainsAny(normalized, "/\\\x00\r\n\u202e"))
		}
	})
}

func FuzzReadUpload_AnyBody_CausesNoServerError(f *testing.F) {
	const partFormat = "--b\r\nContent-Disposition: form-data; name=%q\r\n\r\n%s\r\n"
	f.Add(fmt.Sprintf(partFormat+partFormat+partFormat+"--b--", "id", uuid.Max, "fileName", "scan.pdf", "file", "%PDF-1.4"))
	f.Add(fmt.Sprintf(partFormat, "id", "1"))
	f.Add("--b--")
	f.Fuzz(func(t *testing.T, body string) {
		if _, err := readUpload(multipart.NewReader(strings.NewReader(body), "b")); err != nil {
			require.Less(t, problem.FromError(err).Status, http.StatusInternalServerError)
		}
	})
}

func TestGetDownloadName_ExtensionOfAnotherType_AppendsContentExtension(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{"фото.JPEG": "фото.JPEG", "фото": "фото.jpg", "фото.bat": "фото.bat.jpg"} {
		require.Equal(t, expected, Attachment{FileName: name, Mime: "image/jpeg"}.GetDownloadName())
	}
}

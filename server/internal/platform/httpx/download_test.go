package httpx_test

import (
	"mime"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/platform/httpx"
)

func FuzzSetDownloadHeaders_AnyFileName_RoundTripsInASCII(f *testing.F) {
	for _, fileName := range []string{"scan.pdf", "Жалоба №1 (копия).PDF", `a"; b=\.pdf`, "a\r\nSet-Cookie: b"} {
		f.Add(fileName)
	}
	f.Fuzz(func(t *testing.T, fileName string) {
		header := http.Header{}

		httpx.SetDownloadHeaders(header, fileName, "application/pdf")

		require.Regexp(t, `^attachment; [\t -~]+$`, header.Get("Content-Disposition"))
		_, parameters, err := mime.ParseMediaType(header.Get("Content-Disposition"))
		require.NoError(t, err)
		require.Equal(t, fileName, parameters["filename"])
	})
}

package offices_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"otklik/server/internal/offices"
)

func TestSplitPhones_NumberWithExtensionOrNote_StaysOnePhone(t *testing.T) {
	const nextPhone = "дополнительный 8 (800) 000-56-78"
	for _, phone := range []string{
		"8 (800) 000-12-34 доб. 5",
		"8-800-000-12-34, доб.12-05",
		"8 800 000 12 34, ДОБАВОЧНЫЙ: 31 (канцелярия)",
		"8 495 000 12 34 (приёмная, 2 этаж)",
		"8 495 000 12 34, дежурный прокурор, каб. 5",
	} {
		for _, separator := range []string{", ", ";", "\r\n", " ;\n"} {
			require.Equal(t, []string{phone, nextPhone}, offices.SplitPhones(phone+separator+nextPhone+separator))
		}
	}
}

package apitest

// ListRoutes returns each registered route as "METHOD path".
func (s *Server) ListRoutes() []string {
	return s.application.ListRoutes()
}

<resources>
    <string name="widget_name">Versículo do dia</string>
    <string name="widget_description">Um novo versículo bíblico a cada dia.</string>
</resources>
